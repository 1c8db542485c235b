/** "GPT mini" finds gpt-5-mini. */
export function searchModels(models: string[], query: string) {
  const words = query.toLowerCase().split(/[\s-]+/);
  return models.filter(model =>
    words.every(word => model.toLowerCase().includes(word)),
  );
}
