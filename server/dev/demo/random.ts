export interface Random {
  /** Returns an integer from `min` to `max`, both included. */
  getInteger(min: number, max: number): number;
  /** Returns true with the given probability. */
  getBoolean(probability: number): boolean;
  pickElement<Element>(elements: readonly Element[]): Element;
}

/** A linear congruential generator, so that one `seed` always gives the same demo data. */
export function createRandom(seed: number): Random {
  let state = seed;

  function getFraction(): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  }

  function getInteger(min: number, max: number): number {
    return min + Math.floor(getFraction() * (max - min + 1));
  }

  return {
    getInteger,
    getBoolean: (probability) => getFraction() < probability,
    pickElement(elements) {
      const element = elements[getInteger(0, elements.length - 1)];
      if (element === undefined) throw new Error('elements must not be empty');
      return element;
    },
  };
}
