import BreakIllustration from "@/components/illustrations/BreakIllustration";
import DeskIllustration from "@/components/illustrations/DeskIllustration";
import ExerciseIllustration from "@/components/illustrations/ExerciseIllustration";
import HabitIllustration from "@/components/illustrations/HabitIllustration";
import HeadTiltIllustration from "@/components/illustrations/HeadTiltIllustration";
import PosturesIllustration from "@/components/illustrations/PosturesIllustration";

const ILLUSTRATIONS = {
  posture: PosturesIllustration,
  load: HeadTiltIllustration,
  breaks: BreakIllustration,
  cues: HabitIllustration,
  desk: DeskIllustration,
  exercise: ExerciseIllustration,
};

export default function ArticleIllustration({ articleId, ...frameProps }) {
  const Illustration = ILLUSTRATIONS[articleId];
  return <Illustration {...frameProps} />;
}
