export { default } from "@/components/calibration/CalibrationScreen";
