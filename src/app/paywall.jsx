export { default } from "@/components/billing/PaywallScreen";
