"""Spreads a search over two cores.

Whole tasks run in parallel, rather than the threads inside ONNX Runtime and BLAS, which wait for
each other at every operator and stall when another process takes a core. The one pool also bounds
the memory of concurrent searches.
"""

from collections.abc import Callable, Iterable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

Item = TypeVar("Item")
Result = TypeVar("Result")

_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="scan")


def map_in_parallel(function: Callable[[Item], Result], items: Iterable[Item]) -> list[Result]:
    """`function` must not call this function, which could deadlock the pool."""
    return list(_executor.map(function, items))
