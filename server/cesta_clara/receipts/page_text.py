from bs4 import Tag

from cesta_clara.common.names import clean_name


def get_text(element: Tag | None, description: str) -> str:
    if element is None:
        raise ValueError(f"the page has no element for {description}")
    return clean_name(element.get_text(" "))


def remove_label(text: str) -> str:
    return text.split(":", maxsplit=1)[-1].strip()


def shorten_text(text: str, max_length: int) -> str:
    return text[:max_length].rstrip()
