export { default } from "@/components/learn/LearnScreen";
