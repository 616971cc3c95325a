/** Colours drawn over the camera preview, which are the same in both themes. */
export const cameraColors = {
  scrim: 'rgba(5, 10, 6, 0.62)',
  frameFill: 'rgba(255, 255, 255, 0.06)',
  glow: 'rgba(110, 224, 65, 0.55)',
} as const;
