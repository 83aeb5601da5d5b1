// A subset is a bit mask, in which bit `index` stands for the item at `index`.

/** Returns the sum of every subset of `amounts`, indexed by its mask. */
function listSubsetSums(amounts: number[]): number[] {
  return amounts.reduce((sums, amount) => sums.concat(sums.map((sum) => sum + amount)), [0]);
}

/**
 * Lists the subsets that sum to zero in ascending order, starting with the empty one. It matches
 * the sums of two halves, which takes 2^(n/2) steps in place of 2^n.
 */
function listZeroSumMasks(amounts: number[]): number[] {
  const lowBitCount = Math.floor(amounts.length / 2);
  const lowMasksBySum = new Map<number, number[]>();
  listSubsetSums(amounts.slice(0, lowBitCount)).forEach((sum, lowMask) => {
    lowMasksBySum.set(sum, [...(lowMasksBySum.get(sum) ?? []), lowMask]);
  });

  const masks: number[] = [];
  listSubsetSums(amounts.slice(lowBitCount)).forEach((sum, highMask) => {
    lowMasksBySum.get(-sum)?.forEach((lowMask) => masks.push((highMask << lowBitCount) | lowMask));
  });
  return masks;
}

interface Partition {
  mask: number;
  /** Disjoint zero-sum subsets whose union is `mask`. */
  partMasks: number[];
}

/** Takes the largest of the `partitions` that lie within `mask`, and adds the rest as one part. */
function extendLargestPartition(partitions: Partition[], mask: number): Partition {
  let largest: Partition = { mask: 0, partMasks: [] };
  for (const partition of partitions) {
    const isSubset = (partition.mask & ~mask) === 0;
    if (isSubset && partition.partMasks.length > largest.partMasks.length) largest = partition;
  }
  return { mask, partMasks: [...largest.partMasks, mask & ~largest.mask] };
}

/**
 * Divides `items`, whose amounts sum to zero, into as many zero-sum parts as possible.
 * The time is exponential in the number of items.
 */
export function partitionZeroSum<Item extends { amount: number }>(items: Item[]): Item[][] {
  // The last item belongs to the part that is left over, so no subset needs to include it.
  const amounts = items.slice(0, -1).map((item) => item.amount);
  const partitions: Partition[] = [];
  for (const mask of listZeroSumMasks(amounts).slice(1)) {
    partitions.push(extendLargestPartition(partitions, mask));
  }

  const { partMasks } = extendLargestPartition(partitions, (1 << items.length) - 1);
  return partMasks.map((mask) => items.filter((_, index) => (mask & (1 << index)) !== 0));
}
