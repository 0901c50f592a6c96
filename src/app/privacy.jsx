export { default } from "@/components/common/ScreenLayout";
