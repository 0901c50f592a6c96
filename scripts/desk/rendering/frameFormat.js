export const COLOR_SIZE = { width: 480, height: 640 };
export const DEPTH_SIZE = { width: 240, height: 320 };
export const FOCAL_LENGTH_PX = 500;
