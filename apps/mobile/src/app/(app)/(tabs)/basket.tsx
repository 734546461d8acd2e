import { BasketScreen } from "@/features/basket/components/BasketScreen";

export default BasketScreen;
