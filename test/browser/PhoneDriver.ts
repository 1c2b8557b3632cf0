import type {i18n as I18n} from 'i18next';
import type {Locator, Page} from 'playwright-core';

import {createI18n} from '@/i18n/createI18n';
import type {TabParamList} from '@/navigation/routes';
import type {Language} from '@gilnoon/domain';

import {
  listSamplePlaces,
  getSamplePlace,
} from '../../dev/standIns/backend/samplePlaces';
import type {PhoneConditions} from '../../dev/standIns/phoneState';
import {FIX_INTERVAL_MS} from '../../dev/standIns/simulatedSensors';

/** Operates the app on phone.html. The phone's clock stands still between the calls, so a state holds. */
export class PhoneDriver {
  /** Translates a catalog key into the phone's language: `t('place:goHere')`. */
  readonly t: I18n['t'];

  constructor(
    readonly page: Page,
    readonly language: Language,
  ) {
    this.t = createI18n(language).t;
  }

  /** Returns the name, in the phone's language, of the sample place named `englishName`. */
  getPlaceName(englishName: string): string {
    const {id} = getSamplePlace(englishName);
    return listSamplePlaces(this.language).find(place => place.id === id)!.name;
  }

  /** Locates the elements of the current screen or sheet whose screen-reader label matches. A string must match exactly. */
  getByLabel(label: string | RegExp): Locator {
    return this.page
      .getByLabel(label, {exact: true})
      .and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  /** Presses the last enabled control that matches, which is the sheet's if one is open. It does not scroll. */
  async press(label: string | RegExp): Promise<void> {
    await this.getByLabel(label)
      .and(this.page.locator(':not([aria-disabled="true"])'))
      .last()
      .dispatchEvent('click');
    await this.advanceTime(0);
  }

  /** Replaces the text of the visible field, and lets the pause after typing pass. */
  async typeText(text: string): Promise<void> {
    await this.page
      .locator('input:visible, textarea:visible')
      .last()
      .fill(text);
    await this.advanceTime(FIX_INTERVAL_MS);
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.page.getByText(text).filter({visible: true}).first().waitFor();
  }

  /** Waits for a frame first, so that React has run the effects that set timers. */
  async advanceTime(durationMs: number): Promise<void> {
    await this.page.evaluate(async milliseconds => {
      await new Promise(requestAnimationFrame);
      await window.preview.clock.advance(milliseconds);
    }, durationMs);
  }

  /** Changes what the devices report, then lets one fix interval pass. */
  async setConditions(changes: Partial<PhoneConditions>): Promise<void> {
    await this.page.evaluate(
      conditions => window.preview.state.update(conditions),
      changes,
    );
    await this.advanceTime(FIX_INTERVAL_MS);
  }

  async openTab(name: keyof TabParamList): Promise<void> {
    await this.press(this.t(`tabs.${name}`));
  }

  /** Opens Place detail through Search. */
  async openPlace(englishName: string): Promise<void> {
    const name = this.getPlaceName(englishName);
    await this.openTab('Search');
    await this.typeText(name);
    await this.press(new RegExp(`^${name}(,|$)`));
  }

  async openRouteSetup(englishName: string): Promise<void> {
    await this.openPlace(englishName);
    await this.press(this.t('place:goHere'));
  }

  async startGuidance(englishName: string): Promise<void> {
    await this.openRouteSetup(englishName);
    await this.press(this.t('routeSetup:startGuidance'));
    await this.advanceTime(FIX_INTERVAL_MS);
  }

  /** Walks along the latest route for `distanceM`, or to its end. */
  async walkRoute(distanceM?: number): Promise<void> {
    await this.runWalk('followPolyline', distanceM);
  }

  /** Walks `distanceM` away from the latest route. */
  async leaveRoute(distanceM?: number): Promise<void> {
    await this.runWalk('leavePolyline', distanceM);
  }

  /** Launches the app again with the same storage and conditions. */
  async restart(): Promise<void> {
    await this.page.evaluate(() => window.preview.restart());
    await this.waitForLaunch();
  }

  async waitForLaunch(): Promise<void> {
    await this.page.getByRole('heading').first().waitFor();
    await this.advanceTime(FIX_INTERVAL_MS);
  }

  private async runWalk(
    method: 'followPolyline' | 'leavePolyline',
    distanceM: number | undefined,
  ): Promise<void> {
    await this.page.evaluate(
      async parameters => {
        const {walker, clock, getRoute} = window.preview;
        walker[parameters.method](getRoute()!.polyline, parameters.distanceM);
        while (walker.isWalking()) {
          await clock.advance(parameters.incrementMs);
        }
        await clock.advance(parameters.incrementMs);
      },
      {method, distanceM, incrementMs: FIX_INTERVAL_MS},
    );
  }
}
