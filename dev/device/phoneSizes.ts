export const PHONE_SIZES = {
  small: { width: 320, height: 568 },
  standard: { width: 390, height: 844 },
  large: { width: 430, height: 932 },
};

export type PhoneSizeName = keyof typeof PHONE_SIZES;
