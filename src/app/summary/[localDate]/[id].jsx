export { default } from "@/components/summary/SummaryScreen";
