export { default } from "@/components/pain/PainEntryScreen";
