import { MotionScreen } from "@/features/motion/components/MotionScreen";

export default MotionScreen;
