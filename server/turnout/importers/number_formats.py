"""Applies the spreadsheet number formats that show digits which the stored number lacks, such as 000 and 0.00."""

import re

# Digit placeholders with punctuation and literal digits between them, then any fixed decimals.
_DIGIT_FORMAT = re.compile(r'(?P<integer>(?:[0#() +-]|\\[\d() +./:-]|"[\d() +./:-]*")+)(?P<fraction>\.0+)?')
_TOKEN = re.compile(r'"[^"]*"|\\.|.')
_PLACEHOLDERS = frozenset("0#")
_OMITTED_CHARACTERS = re.compile(r'["\\() -]')


def is_digit_format(number_format: str) -> bool:
    return number_format not in _PLACEHOLDERS and _DIGIT_FORMAT.fullmatch(number_format) is not None


def apply_digit_format(value: float, number_format: str) -> str | None:
    """Returns the shown text without spaces, hyphens and brackets: 7 in the format (0)00 is "007".

    Returns None for a negative `value` and for any other kind of format.
    """
    match = _DIGIT_FORMAT.fullmatch(number_format)
    if match is None or value < 0 or not is_digit_format(number_format):
        return None
    tokens = _TOKEN.findall(match["integer"])
    placeholder_indexes = [index for index, token in enumerate(tokens) if token in _PLACEHOLDERS]
    if not placeholder_indexes:
        return None
    decimal_count = (match["fraction"] or "").count("0")
    digits, point, decimals = f"{value:.{decimal_count}f}".partition(".")
    # Digits fill the placeholders from the right. An unfilled 0 shows a zero, and an unfilled # shows nothing.
    for index in reversed(placeholder_indexes):
        tokens[index] = digits[-1:] or tokens[index].replace("#", "")
        digits = digits[:-1]
    tokens.insert(placeholder_indexes[0], digits)
    return _OMITTED_CHARACTERS.sub("", "".join(tokens)) + point + decimals
