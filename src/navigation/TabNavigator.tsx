import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';

import {ResumeGuidanceSheet} from '@/modals/ResumeGuidanceSheet';
import {AroundScreen} from '@/screens/AroundScreen';
import {PlaceSearchScreen} from '@/screens/PlaceSearchScreen';
import {SavedScreen} from '@/screens/SavedScreen';
import {SettingsScreen} from '@/screens/SettingsScreen';

import {BottomTabs} from './BottomTabs';
import type {TabParamList} from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <>
      <Tab.Navigator
        screenOptions={{headerShown: false}}
        tabBar={props => <BottomTabs {...props} />}>
        <Tab.Screen name="Around" component={AroundScreen} />
        <Tab.Screen name="Search" component={PlaceSearchScreen} />
        <Tab.Screen name="Saved" component={SavedScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
      <ResumeGuidanceSheet />
    </>
  );
}
