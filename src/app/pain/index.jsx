export { default } from "@/components/pain/PainLogScreen";
