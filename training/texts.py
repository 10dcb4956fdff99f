"""Random text for synthetic lines: planner phrases and general French."""

import json
import re
import string
from pathlib import Path
from random import Random

from alphabet import restrict_to_alphabet

GRAMMAR: dict[str, list[str]] = json.loads(
    Path(__file__).with_name("phrases.json").read_text(encoding="utf-8")
) | {
    "digit": [str(n) for n in range(1, 10)],
    "n": [str(n) for n in range(1, 100)],
    "hundreds": [str(n) for n in range(100, 500)],
    "year": [str(n) for n in range(1000, 2100)],
    "day": [str(n) for n in range(1, 32)],
    "month_number": [f"{n:02}" for n in range(1, 13)],
    "hour": [str(n) for n in range(7, 19)],
    "minute": [f"{n:02}" for n in range(0, 60, 5)],
    "capital": list(string.ascii_uppercase),
}
PLANNER_SHARE = 0.45
MAX_TEXT_LENGTH = 44


class TextSampler:
    def __init__(self, word_list_path: Path, transcriptions: list[str]) -> None:
        dictionary = word_list_path.read_text(encoding="utf-8").split()
        words = [word for word in dictionary if not word.isupper()]
        names = [word for word in words if word.istitle()]
        self.grammar = GRAMMAR | {"word": words, "name": names}
        # Repeats are kept, so that sampling follows word frequencies.
        self.running_words = " ".join(transcriptions).split()

    def expand_symbol(self, symbol: str, random: Random) -> str:
        template = random.choice(self.grammar[symbol])
        return re.sub(r"\{(\w+)\}", lambda match: self.expand_symbol(match[1], random), template)

    def sample_prose(self, random: Random) -> str:
        sources = (self.grammar["word"], self.running_words)
        return " ".join(random.choice(random.choice(sources)) for _ in range(random.randint(1, 6)))

    def sample_text(self, random: Random) -> str:
        is_planner = random.random() < PLANNER_SHARE
        text = self.expand_symbol("line", random) if is_planner else self.sample_prose(random)
        choice = random.random()
        if choice < 0.1:
            text = text.upper()
        elif choice < 0.17:
            text = text.lower()
        elif choice < 0.35:
            text = text[:1].upper() + text[1:]
        return restrict_to_alphabet(text[:MAX_TEXT_LENGTH]) or self.sample_text(random)
