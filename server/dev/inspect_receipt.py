"""Print the receipt of each saved portal page as one JSON line, or null if it has none."""

import argparse
import json
import sys
from pathlib import Path

from cesta_clara.api.errors import ApiError
from cesta_clara.categories.classifier import assign_category
from cesta_clara.receipts.page_parser import parse_receipt_page


def inspect_page(path: Path) -> dict[str, object] | None:
    try:
        receipt = parse_receipt_page(path.read_bytes())
    except ApiError as error:
        print(f"{path}: {error.code}: {error}", file=sys.stderr)
        return None
    items = [
        {**item.model_dump(mode="json"), "category": assign_category(item.description)}
        for item in receipt.items
    ]
    return {**receipt.model_dump(mode="json"), "items": items}


def inspect_pages() -> None:
    parser = argparse.ArgumentParser(prog="npm run -s inspect:receipt --", description=__doc__)
    parser.add_argument("files", nargs="+", type=Path, metavar="FILE")
    for path in parser.parse_args().files:
        try:
            print(json.dumps(inspect_page(path), ensure_ascii=False))
        except OSError as error:
            sys.exit(f"{path}: {error.strerror}")


if __name__ == "__main__":
    inspect_pages()
