"""Builds the weighted word list of the decoder."""

import re
from collections import Counter, defaultdict
from random import Random

from alphabet import fold_text, restrict_to_alphabet
from texts import TextSampler

WORD_PATTERN = re.compile(r"[^\W\d_]+")
PLANNER_LINE_COUNT = 4000
# Relative to one spelling of the word list.
TRANSCRIPTION_WEIGHT = 8
PLANNER_WEIGHT = 4
# The word list comes from the web, and a misreading must not be corrected into an obscenity.
OBSCENITY_PATTERN = re.compile(
    r"porn.*|sexy?|xxx+|salopes?|putes?|putain|bites?|culs?|encul.*|baise.*|connard.*|conne?s?"
    r"|couilles?|merdes?|nique.?|fuck.*|sodom.*|fellations?|partouzes?|suce.*|branle.*|pedes?"
    r"|negres?|chier|nichons?|gangbang|hentai|milf|pussy|bitch|shit"
)


def count_spellings(texts: TextSampler) -> Counter[str]:
    random = Random(0)
    planner_lines = [texts.expand_symbol("line", random) for _ in range(PLANNER_LINE_COUNT)]
    counts: Counter[str] = Counter()
    for entries, weight in (
        (texts.grammar["word"], 1),
        (texts.running_words, TRANSCRIPTION_WEIGHT),
        (planner_lines, PLANNER_WEIGHT),
    ):
        for word in WORD_PATTERN.findall(restrict_to_alphabet(" ".join(entries).lower())):
            counts[word] += weight
    return counts


def format_lexicon(texts: TextSampler) -> str:
    """Return sorted lines of "key count spelling...", the most frequent spelling first.

    The key is the folded word. The spellings are omitted when the key is the only one.
    """
    counts = count_spellings(texts)
    spellings_by_key: dict[str, list[str]] = defaultdict(list)
    for spelling, _ in counts.most_common():
        spellings_by_key[fold_text(spelling)].append(spelling)
    lines = []
    for key, spellings in sorted(spellings_by_key.items()):
        if not OBSCENITY_PATTERN.fullmatch(key):
            count = sum(counts[spelling] for spelling in spellings)
            lines.append(" ".join([key, str(count), *(spellings if spellings != [key] else [])]))
    return "\n".join(lines) + "\n"
