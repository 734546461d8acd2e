"""Attachment of a directory of photos, named by model number, to products."""

import re
from collections import defaultdict
from dataclasses import dataclass, field
from pathlib import Path
from typing import Literal
from uuid import UUID

from sqlalchemy import select, update

from candela.catalog.models import Product
from candela.catalog.service import announce_catalog_change
from candela.clock import get_current_time
from candela.database import session
from candela.errors import ApiError
from candela.media.service import store_image
from candela.sync.revisions import allocate_revision

ImageAttribute = Literal["catalog_image_urls", "render_image_urls"]

IMAGE_SUFFIXES = frozenset({".jpg", ".jpeg", ".png", ".webp", ".heic", ".heif"})
MAX_IMAGE_COUNT = 12
# A hyphen is not accepted before the number, because LS-100-2 may be another product.
NUMBERED_STEM_PATTERN = re.compile(r"(?P<stem>.+?)(?:_| ?\()(?P<number>[0-9]{1,2})\)?")
FORBIDDEN_FILE_NAME_PATTERN = re.compile(r'[/\\:*?"<>|]')


@dataclass
class PhotoReport:
    photo_count: int = 0
    product_count: int = 0
    kept_product_count: int = 0
    """Products that already had images and were left alone."""
    problems: list[str] = field(default_factory=list)


def attach_photos(directory: Path, attribute: ImageAttribute, *, replace: bool) -> PhotoReport:
    """Set `attribute` of each product that has files in `directory`, in the current transaction."""
    report = PhotoReport()
    column = getattr(Product, attribute)
    products = session.execute(
        select(Product.id, Product.model_no, column).where(~Product.deleted)
    ).all()
    paths_by_product = _match_files(directory, {row[0]: row[1] for row in products}, report)
    kept_ids = set() if replace else {row[0] for row in products if row[2]}
    report.kept_product_count = len(kept_ids & paths_by_product.keys())

    # Images are stored before the write lock is taken, because encoding them is slow.
    urls_by_product = {
        product_id: urls
        for product_id, paths in paths_by_product.items()
        if product_id not in kept_ids and (urls := _store_files(paths, report))
    }
    for product_id, urls in urls_by_product.items():
        session.execute(
            update(Product)
            .where(Product.id == product_id)
            .values({attribute: urls, "revision": allocate_revision()})
            .values(version=Product.version + 1, updated_at=get_current_time())
        )
        report.product_count += 1
        report.photo_count += len(urls)
    if urls_by_product:
        announce_catalog_change()
    return report


def _match_files(
    directory: Path, models_by_id: dict[UUID, str], report: PhotoReport
) -> dict[UUID, list[Path]]:
    ids_by_stem: defaultdict[str, list[UUID]] = defaultdict(list)
    for product_id, model_no in models_by_id.items():
        ids_by_stem[FORBIDDEN_FILE_NAME_PATTERN.sub("_", model_no.lower())].append(product_id)

    numbered_paths: defaultdict[UUID, list[tuple[int, Path]]] = defaultdict(list)
    for path in sorted(directory.rglob("*")):
        if path.suffix.lower() not in IMAGE_SUFFIXES or path.name.startswith("."):
            continue
        stem, number = path.stem.strip().lower(), 0
        if stem not in ids_by_stem and (match := NUMBERED_STEM_PATTERN.fullmatch(stem)):
            stem, number = match["stem"], int(match["number"])
        match ids_by_stem.get(stem, []):
            case [product_id]:
                numbered_paths[product_id].append((number, path))
            case []:
                report.problems.append(f"{path.name}: No product has this model number.")
            case _:
                report.problems.append(f"{path.name}: This name fits several model numbers.")
    return {key: [path for _, path in sorted(paths)] for key, paths in numbered_paths.items()}


def _store_files(paths: list[Path], report: PhotoReport) -> list[str]:
    urls: list[str] = []
    for path in paths:
        if len(urls) == MAX_IMAGE_COUNT:
            report.problems.append(f"{path.name}: A product holds {MAX_IMAGE_COUNT} at most.")
            continue
        try:
            with path.open("rb") as file:
                urls.append(store_image(file))
        except (ApiError, PermissionError, IsADirectoryError) as error:
            report.problems.append(f"{path.name}: {error}")
    return urls
