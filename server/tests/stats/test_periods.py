from datetime import date

from candela.stats.periods import get_period


def test_thirty_days_end_today_and_split_on_mondays():
    period = get_period("30d", date(2027, 1, 13))

    assert (period.start, period.end) == (date(2026, 12, 15), date(2027, 1, 14))
    assert period.bucket_starts == [
        date(2026, 12, 15),
        date(2026, 12, 21),
        date(2026, 12, 28),
        date(2027, 1, 4),
        date(2027, 1, 11),
    ]


def test_period_that_starts_on_a_monday_has_no_empty_first_bucket():
    period = get_period("30d", date(2027, 1, 12))

    assert period.bucket_starts[:2] == [date(2026, 12, 14), date(2026, 12, 21)]


def test_year_is_twelve_calendar_months():
    period = get_period("year", date(2027, 1, 31))

    assert len(period.bucket_starts) == 12
    assert (period.bucket_starts[0], period.bucket_starts[-1]) == (
        date(2026, 2, 1),
        date(2027, 1, 1),
    )


def test_previous_period_is_equally_long():
    assert get_period("30d", date(2027, 1, 13)).previous_start == date(2026, 11, 15)
