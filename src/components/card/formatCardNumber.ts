/** Groups a six-digit number as "004 217". Any other number keeps the organisation's spelling. */
export function formatCardNumber(cardNumber: string): string {
	return cardNumber.replace(/^(\d{3})(\d{3})$/, "$1 $2");
}
