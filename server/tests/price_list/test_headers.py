import pytest

from candela.price_list.headers import suggest_fields, suggests_included_gst


@pytest.mark.parametrize(
    ("heading", "expected_field"),
    [
        ("Code", "modelNo"),
        ("Item No", "modelNo"),
        ("CAT. NO.", "modelNo"),
        ("model_no", "modelNo"),
        ("Model #", "modelNo"),
        ("Item Description", "name"),
        ("M.R.P. (₹)", "price"),
        ("Rate per pc", "price"),
        ("Price incl. GST", "price"),
        ("Cut-out", "cutOut"),
        ("Cutout (mm)", "cutOut"),
        ("GST %", "gstRate"),
        ("GST Rate", "gstRate"),
        ("HSN Code", "hsnCode"),
        ("Sr. No.", None),
        ("Finish", None),
        ("Dealer Price", None),
        ("Price (dealer)", None),
        ("Price (USD)", None),
    ],
)
def test_heading_suggests_its_field(heading, expected_field):
    assert suggest_fields([heading]) == [expected_field]


def test_more_specific_heading_wins_a_field():
    assert suggest_fields(["Code", "Model No", "Rate", "MRP"]) == [None, "modelNo", None, "price"]


@pytest.mark.parametrize(
    ("heading", "expected"),
    [
        ("MRP", True),
        ("M.R.P.", True),
        ("Price (incl. of all taxes)", True),
        ("MRP (excl. GST)", False),
        ("List price", False),
        ("Rate + GST", False),
    ],
)
def test_price_heading_tells_whether_gst_is_included(heading, expected):
    assert suggests_included_gst(heading) is expected
