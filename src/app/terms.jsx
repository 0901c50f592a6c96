export { default } from "@/components/billing/TermsScreen";
