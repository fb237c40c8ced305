"""Compares imported items with the published ones, for the preview."""

from collections.abc import Callable, Hashable, Iterable, Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar

Item = TypeVar("Item", covariant=True)


@dataclass(frozen=True)
class Changes(Generic[Item]):
    added: Sequence[Item]
    changed: Sequence[tuple[Item, Item]]  # (published, imported)
    removed: Sequence[Item]
    unchanged_count: int

    def __str__(self) -> str:
        return (
            f"{len(self.added):,} added, {len(self.changed):,} changed, "
            f"{len(self.removed):,} removed, {self.unchanged_count:,} unchanged"
        )


def compare_items(
    published: Iterable[Item], imported: Iterable[Item], get_key: Callable[[Item], Hashable]
) -> Changes[Item]:
    old_items = {get_key(item): item for item in published}
    new_items = {get_key(item): item for item in imported}
    pairs = [(old_items[key], item) for key, item in new_items.items() if key in old_items]
    changed = [(old, new) for old, new in pairs if old != new]
    return Changes(
        added=[item for key, item in new_items.items() if key not in old_items],
        changed=changed,
        removed=[item for key, item in old_items.items() if key not in new_items],
        unchanged_count=len(pairs) - len(changed),
    )
