export { default } from "@/components/shell/RedirectToToday";
