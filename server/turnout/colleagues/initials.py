import unicodedata
from collections import Counter
from collections.abc import Mapping
from typing import TypeVar

Key = TypeVar("Key")


def assign_initials(names: Mapping[Key, str]) -> dict[Key, str]:
    """Return distinct initials for each name.

    Equal initials gain a second letter of the surname (Ana Silva, Artur Sousa: "ASi", "ASo"). Those that are still
    equal are numbered in the order of `names` (Ana Silva, Alice Simões: "ASi1", "ASi2").
    """
    labels = {key: format_initials(name, surname_length=1) for key, name in names.items()}
    label_counts = Counter(labels.values())
    for key, label in labels.items():
        if label_counts[label] > 1:
            labels[key] = format_initials(names[key], surname_length=2)
    return _number_duplicates(labels)


def format_initials(name: str, surname_length: int) -> str:
    letter_groups = ("".join(filter(str.isalpha, word)) for word in unicodedata.normalize("NFC", name).split())
    *given_names, surname = [letters for letters in letter_groups if letters] or ["?"]
    given_initial = given_names[0][0].upper() if given_names else ""
    return given_initial + surname[:surname_length].capitalize()


def _number_duplicates(labels: Mapping[Key, str]) -> dict[Key, str]:
    total_counts = Counter(labels.values())
    seen_counts: Counter[str] = Counter()
    numbered = {}
    for key, label in labels.items():
        seen_counts[label] += 1
        numbered[key] = f"{label}{seen_counts[label]}" if total_counts[label] > 1 else label
    return numbered
