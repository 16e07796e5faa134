import { useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH } from '@/theme/tokens';

/** The margins of the page and of a card, on both sides. */
const CARD_MARGINS = 72;

/** The width of a page, which stops growing on a tablet. */
export const useColumnWidth = (): number => Math.min(useWindowDimensions().width, COLUMN_WIDTH);

/** The room inside a card that spans the page. */
export const useCardWidth = (): number => useColumnWidth() - CARD_MARGINS;
