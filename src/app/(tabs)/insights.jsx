export { default } from "@/components/insights/InsightsScreen";
