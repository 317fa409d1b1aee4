/** A run of text on one line. The origin is the page's top left corner, and y increases downward. */
export interface TextBox {
  text: string;
  left: number;
  top: number;
  width: number;
  height: number;
  /** 1 for a PDF's text layer; the recognizer's score from 0 to 1 for OCR. */
  confidence: number;
  /** True when `text` is a number after a character that OCR cannot read, such as €, £ or ₹. */
  hasUnreadSymbol?: boolean;
}

/** An upright, deskewed page from a PDF's text layer or from OCR. Units are consistent within one page. */
export interface TextPage {
  width: number;
  height: number;
  boxes: TextBox[];
}

/** Runs OCR on an encoded image. */
export type TextRecognizer = (image: Uint8Array) => Promise<TextPage>;
