"""Discovery of the conventional modules in each feature package."""

import importlib
import importlib.util
import pkgutil
from types import ModuleType

import candela


def import_feature_modules(module_name: str) -> list[ModuleType]:
    """Import `candela.<feature>.<module_name>` from every feature that has it."""
    qualified_names = [
        f"candela.{package.name}.{module_name}"
        for package in pkgutil.iter_modules(candela.__path__)
        if package.ispkg
    ]
    return [
        importlib.import_module(name) for name in qualified_names if importlib.util.find_spec(name)
    ]
