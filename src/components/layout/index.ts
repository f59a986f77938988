export { AccentGlow } from './AccentGlow';
export { MenuSheet } from './MenuSheet';
export { QueryScreen } from './QueryScreen';
export { Screen, ScreenNoticeContext, type ScreenFrameProps } from './Screen';
export { ScreenContent } from './ScreenContent';
export { FooterAmount, ScreenFooter } from './ScreenFooter';
export { Sheet, type SheetProps } from './Sheet';
export { SheetHost } from './SheetHost';
