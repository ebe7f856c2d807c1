import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

// Devices without a motor reject the call.
const impact = (style) => impactAsync(style).catch(() => {});

export const feelPickUp = () => impact(ImpactFeedbackStyle.Medium);
export const feelDrop = () => impact(ImpactFeedbackStyle.Light);
