export const PHONE_SIZES = {
  '390x844': {width: 390, height: 844},
  '360x640': {width: 360, height: 640},
};
export type PhoneSizeName = keyof typeof PHONE_SIZES;
