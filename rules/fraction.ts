/** An exact amount of minor units, never negative. It is rounded once, when it is shown. */
export type Fraction = { readonly over: bigint; readonly under: bigint };

export const ZERO: Fraction = { over: 0n, under: 1n };

export function fraction(over: number, under: number): Fraction {
  return under === 0 ? ZERO : { over: BigInt(over), under: BigInt(under) };
}

export function times(value: Fraction, factor: number): Fraction {
  return { over: value.over * BigInt(factor), under: value.under };
}

const commonDivisor = (a: bigint, b: bigint): bigint => (b === 0n ? a : commonDivisor(b, a % b));

export function plus(a: Fraction, b: Fraction): Fraction {
  const shared = commonDivisor(a.under, b.under);
  return {
    over: a.over * (b.under / shared) + b.over * (a.under / shared),
    under: (a.under / shared) * b.under,
  };
}

/** To the nearest whole, with halves up. */
export function round({ over, under }: Fraction): number {
  return Number((2n * over + under) / (2n * under));
}
