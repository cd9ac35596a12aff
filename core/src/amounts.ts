// Rules compute on whole cents and kilograms; JSON carries €/t and tonnes.

/** A price in euro cents per tonne, or an amount in cents. */
export type Cents = number;
export type Kilograms = number;

/** Halves go up. Cutting to 15 digits first removes binary noise: 1.005 × 100 is 100.4999… */
export const roundHalfUp = (value: number): number => Math.round(Number(value.toPrecision(15)));

export const toCents = (euros: number): Cents => roundHalfUp(euros * 100);
export const toEuros = (cents: Cents): number => cents / 100;
export const toKilograms = (tonnes: number): Kilograms => roundHalfUp(tonnes * 1000);
export const toTonnes = (kilograms: Kilograms): number => kilograms / 1000;

/** What a quantity is worth at a price per tonne. */
export const worth = (kilograms: Kilograms, price: Cents): Cents =>
  roundHalfUp((kilograms * price) / 1000);
