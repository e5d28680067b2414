import Fuse from 'fuse.js';

import { sum } from './numbers';
import { foldText } from './text';

const MAX_QUERY_WORDS = 8;
const MAX_WORD_LENGTH = 32;
const TITLE_WEIGHT = 3;
// About one typo per four letters.
const MATCH_THRESHOLD = 0.3;

function splitWords(text: string): string[] {
  return [...new Set(foldText(text).match(/[a-z\d]{2,}/g))];
}

/** Returns a search over `documents` that tolerates typos and missing accents, best match first. */
export function createFuzzySearch<Document extends { title: string; body: string }>(
  documents: readonly Document[],
) {
  const indexed = documents.map((document) => ({
    document,
    titleWords: splitWords(document.title),
    bodyWords: splitWords(document.body),
  }));
  // Matching single words keeps a typo's allowance from spanning unrelated words.
  const vocabulary = new Set(
    indexed.flatMap(({ titleWords, bodyWords }) => [...titleWords, ...bodyWords]),
  );
  const fuse = new Fuse([...vocabulary], {
    threshold: MATCH_THRESHOLD,
    ignoreLocation: true,
    includeScore: true,
  });

  /** Returns one score per document. A word that most documents contain counts for little. */
  function scoreWord(queryWord: string): number[] {
    const qualityByWord = new Map(
      fuse
        .search(queryWord.slice(0, MAX_WORD_LENGTH))
        .map(({ item, score = 0 }) => [item, (1 - score) ** 4]),
    );
    const getQuality = (words: string[]) =>
      Math.max(0, ...words.map((word) => qualityByWord.get(word) ?? 0));
    const scores = indexed.map(
      ({ titleWords, bodyWords }) => TITLE_WEIGHT * getQuality(titleWords) + getQuality(bodyWords),
    );
    const rarity = Math.log(1 + documents.length / Math.max(1, scores.filter(Boolean).length));
    return scores.map((score) => score * rarity);
  }

  return function searchDocuments(query: string): Document[] {
    const scoresByWord = splitWords(query).slice(0, MAX_QUERY_WORDS).map(scoreWord);
    const results = indexed.map(({ document }, index) => ({
      document,
      score: sum(scoresByWord.map((scores) => scores[index] ?? 0)),
    }));
    const minScore = Math.max(...results.map(({ score }) => score)) / (TITLE_WEIGHT + 2);
    return results
      .filter(({ score }) => score > minScore)
      .sort((a, b) => b.score - a.score)
      .map(({ document }) => document);
  };
}
