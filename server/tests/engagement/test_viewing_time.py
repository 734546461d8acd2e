from datetime import timedelta
from uuid import UUID

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from candela.engagement.viewing_time import merge_item_seconds, merge_visit_seconds

PENDANT, DOWNLIGHT, SCONCE = UUID(int=1), UUID(int=2), UUID(int=3)

item_seconds = st.dictionaries(st.sampled_from([PENDANT, DOWNLIGHT, SCONCE]), st.integers(0, 500))
seeded = settings(derandomize=True, database=None, deadline=None)


@pytest.mark.parametrize(
    ("stored", "reported", "age_seconds", "expected"),
    [(10, 25, 60, 25), (25, 10, 60, 25), (25, 25, 60, 25), (0, 9999, 60, 63), (0, 2, 0, 2)],
)
def test_visit_time_is_the_capped_maximum(stored, reported, age_seconds, expected):
    assert merge_visit_seconds(stored, reported, timedelta(seconds=age_seconds)) == expected


def test_item_times_within_the_visit_are_kept_as_reported():
    merged = merge_item_seconds({PENDANT: 4}, {PENDANT: 12, DOWNLIGHT: 5, SCONCE: 0}, 20)

    assert merged == {PENDANT: 12, DOWNLIGHT: 5, SCONCE: 0}


def test_item_times_beyond_the_visit_are_scaled_in_proportion():
    merged = merge_item_seconds({}, {PENDANT: 300, DOWNLIGHT: 100}, 20)

    assert merged == {PENDANT: 15, DOWNLIGHT: 5}


@seeded
@given(item_seconds, item_seconds, st.integers(0, 500))
def test_item_times_never_decrease_or_exceed_the_visit(stored, reported, spare_seconds):
    visit_seconds = sum(stored.values()) + spare_seconds

    merged = stored | merge_item_seconds(stored, reported, visit_seconds)

    assert sum(merged.values()) <= visit_seconds
    for item_id, seconds in merged.items():
        assert stored.get(item_id, 0) <= seconds
        assert seconds <= max(stored.get(item_id, 0), reported.get(item_id, 0))


@seeded
@given(item_seconds, item_seconds, st.integers(0, 500))
def test_repeated_report_adds_nothing(stored, reported, spare_seconds):
    visit_seconds = sum(stored.values()) + spare_seconds
    merged = stored | merge_item_seconds(stored, reported, visit_seconds)

    assert merged | merge_item_seconds(merged, reported, visit_seconds) == merged
