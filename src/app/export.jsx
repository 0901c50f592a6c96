export { default } from "@/components/export/ExportScreen";
