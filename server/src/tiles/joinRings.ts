/** Joins ways, given as node ids, end to end into closed rings. A chain that does not close is dropped. */
export function joinRings(ways: number[][]): number[][] {
  const remainingWays = [...ways];
  const rings: number[][] = [];
  while (remainingWays.length > 0) {
    const chain = [...remainingWays.pop()!];
    while (chain[0] !== chain.at(-1)) {
      const endId = chain.at(-1);
      const nextIndex = remainingWays.findIndex(
        way => way[0] === endId || way.at(-1) === endId,
      );
      if (nextIndex === -1) {
        break;
      }
      const [next] = remainingWays.splice(nextIndex, 1);
      chain.push(...(next[0] === endId ? next : next.toReversed()).slice(1));
    }
    if (chain.length >= 4 && chain[0] === chain.at(-1)) {
      rings.push(chain);
    }
  }
  return rings;
}
