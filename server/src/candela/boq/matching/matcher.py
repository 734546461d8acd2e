"""Matches a BOQ row to a catalog product. No match is better than a wrong one."""

from collections.abc import Mapping
from dataclasses import replace
from uuid import UUID

from candela.boq.matching.model_numbers import ModelNumberIndex
from candela.boq.matching.wording import has_model_reference, remove_boilerplate
from candela.search.describe.index import DescribeIndex
from candela.search.describe.matching import CONFIDENT, ProductMatch, match_product

DOUBTFUL = 0.6
"""The confidence of a match that has evidence both for and against it."""
_MODEL_NUMBER_CONFIDENCE = 0.99


def _limit_confidence(match: ProductMatch) -> ProductMatch:
    return replace(match, confidence=min(match.confidence, DOUBTFUL))


class RowMatcher:
    def __init__(self, model_numbers: Mapping[UUID, str], describe_index: DescribeIndex) -> None:
        self._model_index = ModelNumberIndex(model_numbers)
        self._describe_index = describe_index

    def match_row(self, text: str, parent_text: str = "", section: str = "") -> ProductMatch | None:
        """Match by model number, and otherwise by description."""
        described = self._match_description(text, parent_text, section)
        own_citations = self._model_index.find_citations(text)
        citations = own_citations or self._model_index.find_citations(parent_text)
        if citations:
            cited_ids = [id_ for citation in citations for id_ in citation.product_ids]
            if described and described.product_id in cited_ids:
                is_settled = len(set(cited_ids)) == 1 or described.confidence >= CONFIDENT
                product_id = described.product_id
            else:
                is_contradicted = described is not None and described.confidence >= CONFIDENT
                # A parent's model number may be that of only one of its sub-items.
                is_settled = (
                    len(set(cited_ids)) == 1 and bool(own_citations) and not is_contradicted
                )
                product_id = cited_ids[0]
            is_sure = is_settled and not citations[0].has_unknown_suffix
            return ProductMatch(product_id, _MODEL_NUMBER_CONFIDENCE if is_sure else DOUBTFUL)

        full_text = f"{parent_text}, {text}"
        similar_ids = self._model_index.find_similar_products(full_text)
        if described and described.product_id in similar_ids:
            return described
        if len(similar_ids) == 1 and not (described and described.confidence >= CONFIDENT):
            return self._match_similar_product(similar_ids.pop(), full_text)
        # A row that cites another maker's model can only be offered an equivalent.
        if described and has_model_reference(full_text):
            return _limit_confidence(described)
        return described

    def _find_subject(self, text: str) -> set[str]:
        """Return the kinds of fixture or goods that `text` is about."""
        terms = self._describe_index.rank_products(text).query.subject_terms if text else {}
        return {term for term, degree in terms.items() if degree == 1}

    def _match_description(self, text: str, parent_text: str, section: str) -> ProductMatch | None:
        description, parent_description = remove_boilerplate(text), remove_boilerplate(parent_text)
        subject, parent_subject = map(self._find_subject, (description, parent_description))
        # A sub-item that names another kind of thing than its parent stands on its own.
        if parent_description and (not subject or not parent_subject or subject & parent_subject):
            description = f"{parent_description}, {description}"
        if section and not subject and not parent_subject:
            # "7W, 3000K" says what it is only through a heading such as "Downlights".
            match = match_product(self._describe_index, f"{section}, {description}")
            if match:
                return match
        return match_product(self._describe_index, description)

    def _match_similar_product(self, product_id: UUID, text: str) -> ProductMatch | None:
        """Offer a product whose model number is nearly the cited one, unless `text` excludes it."""
        ranking = self._describe_index.rank_products(remove_boilerplate(text))
        index = self._describe_index.product_ids.index(product_id)
        is_excluded = any(
            criterion.kind in ("fixture", "goods", "measure") and degrees[index] < 0.5
            for criterion, degrees in zip(ranking.query.criteria, ranking.degrees, strict=True)
        )
        return None if is_excluded else ProductMatch(product_id, DOUBTFUL)
