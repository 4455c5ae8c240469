export function formatShare(count: number, totalCount: number): string {
  return `${count} of ${totalCount} (${((100 * count) / (totalCount || 1)).toFixed(1)}%)`;
}

/** The first scan may load tables and models, so it is reported apart. */
export function formatDurations([firstMs = 0, ...otherMs]: number[]): string {
  const sortedMs = otherMs.toSorted((first, second) => first - second);
  const formatPercentile = (share: number): string =>
    (sortedMs[Math.floor(share * (sortedMs.length - 1))] ?? 0).toFixed(1);
  return (
    `first ${firstMs.toFixed(0)} ms; then median ${formatPercentile(0.5)} ms, ` +
    `95th percentile ${formatPercentile(0.95)} ms, maximum ${formatPercentile(1)} ms`
  );
}
