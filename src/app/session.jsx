export { default } from "@/components/session/SessionScreen";
