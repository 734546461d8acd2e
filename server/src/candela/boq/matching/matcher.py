"""Matches a BOQ row to a catalog product. No match is better than a wrong one."""

import re
from collections.abc import Mapping
from dataclasses import replace
from uuid import UUID

from candela.boq.matching.model_numbers import Citation, ModelNumberIndex
from candela.boq.matching.wording import (
    has_model_reference,
    is_labour,
    remove_boilerplate,
    shorten_specification,
    split_purpose,
)
from candela.search.describe.index import DescribeIndex
from candela.search.describe.matching import CONFIDENT, ProductMatch, match_product

DOUBTFUL = 0.6
"""The confidence of a match that has evidence both for and against it."""
_MODEL_NUMBER_CONFIDENCE = 0.99
_GENERIC_LIGHT = re.compile(r"light|lamp|fixture|fitting|luminaire|\d\s?w", re.IGNORECASE)


def _limit_confidence(match: ProductMatch | None) -> ProductMatch | None:
    return match and replace(match, confidence=min(match.confidence, DOUBTFUL))


def _match_citations(
    citations: list[Citation], described: ProductMatch | None, is_inherited: bool
) -> ProductMatch:
    """Weigh the cited model numbers against the product that the description suggests."""
    cited_ids = [product_id for citation in citations for product_id in citation.product_ids]
    is_unique = len(set(cited_ids)) == 1
    is_described_surely = described is not None and described.confidence >= CONFIDENT
    if described and described.product_id in cited_ids:
        product_id, is_settled = described.product_id, is_unique or is_described_surely
    else:
        # A parent's model number may be that of only one of its sub-items.
        product_id, is_settled = (
            cited_ids[0],
            is_unique and not (is_inherited or is_described_surely),
        )
    is_sure = is_settled and not citations[0].has_unknown_suffix
    return ProductMatch(product_id, _MODEL_NUMBER_CONFIDENCE if is_sure else DOUBTFUL)


class RowMatcher:
    def __init__(self, model_numbers: Mapping[UUID, str], describe_index: DescribeIndex) -> None:
        self._model_index = ModelNumberIndex(model_numbers)
        self._describe_index = describe_index

    def match_row(self, text: str, parent_text: str = "", section: str = "") -> ProductMatch | None:
        """Match by model number, and otherwise by description."""
        if is_labour(text) or is_labour(parent_text):
            return None
        text = self._remove_served_fixture(text)
        described = self._match_description(text, parent_text, section)
        own_citations = self._model_index.find_citations(text)
        if citations := own_citations or self._model_index.find_citations(parent_text):
            return _match_citations(citations, described, is_inherited=not own_citations)

        full_text = f"{parent_text}, {text}"
        similar_ids = self._model_index.find_similar_products(full_text)
        if described and described.product_id in similar_ids:
            return described
        if len(similar_ids) == 1 and not (described and described.confidence >= CONFIDENT):
            return self._match_similar_product(similar_ids.pop(), full_text)
        # A row that cites another maker's model can only be offered an equivalent.
        return _limit_confidence(described) if has_model_reference(full_text) else described

    def _find_subject(self, text: str) -> set[str]:
        """Return the kinds of fixture or goods that `text` is about."""
        terms = self._describe_index.rank_products(text).query.subject_terms if text else {}
        return {term for term, degree in terms.items() if degree == 1}

    def _names_fixture(self, text: str) -> bool:
        criteria = self._describe_index.rank_products(text).query.criteria
        has_fixture = any(criterion.kind == "fixture" for criterion in criteria)
        return has_fixture or bool(self._model_index.find_citations(text))

    def _remove_served_fixture(self, text: str) -> str:
        """Cut `hook for chandelier` down to `hook`: an accessory is not the light it serves."""
        head, purpose = split_purpose(text)
        description = remove_boilerplate(head)
        if not purpose or not description or self._names_fixture(head):
            return text
        is_accessory = self._find_subject(description) or not _GENERIC_LIGHT.search(description)
        return head if is_accessory and self._names_fixture(purpose) else text

    def _match_description(self, text: str, parent_text: str, section: str) -> ProductMatch | None:
        parts = [remove_boilerplate(parent_text), remove_boilerplate(text)]
        parent_subject, subject = map(self._find_subject, parts)
        if subject and parent_subject and not subject & parent_subject:
            # A sub-item that names another kind of thing than its parent stands on its own.
            parts = parts[1:]
        # "7W, 3000K" says what it is only through a heading such as "Downlights".
        needs_section = section and not subject and not parent_subject
        if needs_section and (match := self._match_parts([section, *parts])):
            return match
        return self._match_parts(parts) or _limit_confidence(
            self._match_parts([shorten_specification(part) for part in parts])
        )

    def _match_parts(self, parts: list[str]) -> ProductMatch | None:
        return match_product(self._describe_index, ", ".join(filter(None, parts)))

    def _match_similar_product(self, product_id: UUID, text: str) -> ProductMatch | None:
        """Offer a product whose model number is nearly the cited one, unless `text` excludes it."""
        ranking = self._describe_index.rank_products(remove_boilerplate(text))
        index = self._describe_index.product_ids.index(product_id)
        is_excluded = any(
            criterion.kind in ("fixture", "goods", "measure") and degrees[index] < 0.5
            for criterion, degrees in zip(ranking.query.criteria, ranking.degrees, strict=True)
        )
        return None if is_excluded else ProductMatch(product_id, DOUBTFUL)
