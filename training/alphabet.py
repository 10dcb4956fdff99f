"""The characters that the network emits, and conversions between text and class indices."""

import re
import unicodedata
from collections.abc import Iterable

# Class 0 is the CTC blank; class i + 1 is ALPHABET[i].
ALPHABET = (
    " abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789"
    "àâçéèêëîïôùûœÀÇÉÈ.,;:!?'\"()[]-/+=%°&«»<>*"
)
BLANK = 0
CLASS_COUNT = len(ALPHABET) + 1
_REPLACEMENTS = str.maketrans({"\u2019": "'", "\u2013": "-", "\u2014": "-", "ß": "ss"})


def remove_accents(text: str) -> str:
    return "".join(c for c in unicodedata.normalize("NFD", text) if not unicodedata.combining(c))


def remove_markup(transcription: str) -> str:
    """Drop struck-out text (">word<") and superscript marks ("^")."""
    return re.sub(r">[^<]*<|\^", "", transcription)


def restrict_to_alphabet(text: str) -> str:
    unaccented = "".join(
        c if c in ALPHABET else remove_accents(c) for c in text.translate(_REPLACEMENTS)
    )
    return " ".join("".join(c for c in unaccented if c in ALPHABET).split())


def encode_text(text: str) -> list[int]:
    return [ALPHABET.index(character) + 1 for character in text]


def collapse_path(path: Iterable[int]) -> str:
    """Return the text of a CTC path: repeats are merged, then blanks are dropped."""
    text, previous = "", BLANK
    for class_index in path:
        if class_index not in (BLANK, previous):
            text += ALPHABET[class_index - 1]
        previous = class_index
    return text


def fold_text(text: str) -> str:
    """Fold accents and case, and replace each run of punctuation by one space."""
    letters = remove_accents(text).lower().replace("œ", "oe")
    return re.sub(r"[^a-z0-9]+", " ", letters).strip()
