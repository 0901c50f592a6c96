export { default } from "@/components/learn/ArticleScreen";
