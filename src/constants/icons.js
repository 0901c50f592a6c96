export const MODE_ICONS = { earbud: "headset-outline", camera: "scan-outline" };
