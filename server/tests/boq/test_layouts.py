from candela.boq.table.rows import extract_rows
from tests.boq.pages import parse_page


def read_rows(*sources):
    rows = extract_rows([parse_page(source) for source in sources])
    return [
        (f"{row.parent_text} > {row.text}".removeprefix(" > "), row.quantity.value) for row in rows
    ]


def test_title_notes_headings_and_totals_are_not_rows():
    assert read_rows("""
                         BILL OF QUANTITIES
        Ref: EL/149       Date: 07.11.2026      Rev: 2

        S.No  Description                      Unit   Qty    Rate    Amount
              Note: Rates shall include lamps.
        A     INDOOR LIGHTING
        1     Recessed downlight, 12W          Nos     24     850    20,400
        2     Track spotlight, black           Nos      8   2,100    16,800
              Total                                                  37,200

        Terms:
        1. Delivery within 4 weeks of the order, and GST at 18% is extra.
                                   Page 1 of 1
    """) == [("Recessed downlight, 12W", 24), ("Track spotlight, black", 8)]


def test_quantity_can_come_first():
    assert read_rows("""
        Qty   Unit   Item
          1   No     Chandelier
          2   Nos    Floor lamp
    """) == [("Chandelier", 1), ("Floor lamp", 2)]


def test_quantity_can_share_a_cell_with_its_unit():
    assert read_rows("""
        Sr   Particulars    Quantity
        1    Downlight        24 Nos
        2    LED strip         60Rmt
    """) == [("Downlight", 24), ("LED strip", 60)]


def test_narrow_columns_that_run_together_are_separated():
    assert read_rows("""
        Sr   Particulars    Unit    Qty      Rate
        1    Downlight       Nos 278.00  2,280.00
        2    Wall light     Each    6.00 8,370.00
    """) == [("Downlight", 278), ("Wall light", 6)]


def test_unit_can_wrap_under_its_quantity():
    assert read_rows("""
        Sr   Particulars            Qty
        1    Recessed downlight     24
             with white trim        Nos
        2    Wall light with an     6
             opal globe             Nos
    """) == [("Recessed downlight with white trim", 24), ("Wall light with an opal globe", 6)]


def test_total_of_floor_quantities_is_used():
    assert read_rows("""
        No.  Description   Unit         Quantity
                                   GF    FF    Total    Rate
        1    Downlight     Nos     10    14       24     850
        2    Wall light    Nos            6        6     900
    """) == [("Downlight", 24), ("Wall light", 6)]


def test_floor_quantities_without_a_total_are_added_up():
    assert read_rows("""
        No.  Description   Unit    Ground floor   First floor
        1    Downlight     Nos          10             14
        2    Wall light    Nos                          6
    """) == [("Downlight", 24), ("Wall light", 6)]


def test_room_columns_under_any_names_give_way_to_their_total():
    assert read_rows("""
        No.  Description   Living   Dining   Study   Total
        1    Downlight         10        6       8      24
        2    Wall light                  6               6
    """) == [("Downlight", 24), ("Wall light", 6)]


def test_supply_and_installation_rates_are_not_quantities():
    assert read_rows("""
        No.  Description   Qty   Unit            Rate
                                        Supply   Install   Total
        1    Lamp holder    24   Nos        80        20     100
        2    Ceiling rose    6   Nos        60        15      75
    """) == [("Lamp holder", 24), ("Ceiling rose", 6)]


def test_other_numeric_columns_are_not_quantities():
    assert read_rows("""
        Sr   Item         Watts   HSN    GST %   Nos
        1    Downlight       12   9405      18    24
        2    Spotlight       20   9405      18     8
    """) == [("Downlight, 12W", 24), ("Spotlight, 20W", 8)]


def test_columns_are_inferred_without_a_header():
    assert read_rows("""
        1    Downlight     12     24     850    20,400
        2    Spotlight     20      8   2,100    16,800
        3    Bollard       10      3   4,000    12,000
    """) == [("Downlight", 24), ("Spotlight", 8), ("Bollard", 3)]


def test_continuation_page_inherits_the_headings():
    first_page = """
        Item           Watts   Qty
        Downlight         12    24
    """
    second_page = """
        Spotlight         20     8
    """

    assert read_rows(first_page, second_page) == [("Downlight, 12W", 24), ("Spotlight, 20W", 8)]


def test_government_tender_form():
    assert read_rows("""
        Sl.    Item Description            Quantity   Units   BASIC RATE In       TOTAL AMOUNT
        No.                                                   Figures To be       In Words
                                                              entered by Bidder
        1      2                           4          5       13                  55
        ------------------------------------------------------------------------------------------
        1      Supply of fittings:
        ------------------------------------------------------------------------------------------
        1.01   12 W LED downlight            24.000   Each                        INR Zero Only
        ------------------------------------------------------------------------------------------
        1.02   10 W LED bollard               5,000   Each                        INR Zero Only
        ------------------------------------------------------------------------------------------
    """) == [
        ("Supply of fittings: > 12 W LED downlight", 24),
        ("Supply of fittings: > 10 W LED bollard", 5),
    ]


PARAGRAPH_ROWS = [
    ("Supply and fixing of a 12W LED downlight with driver. Make: Lumsara", 24),
    ("Supply and fixing of a brass wall light with an opal globe, as required.", 6),
]


def test_quantity_beside_the_first_line():
    assert (
        read_rows("""
        Description                       Qty   Unit
        Supply and fixing of a 12W LED     24   Nos
        downlight with driver.
        Make: Lumsara
        Supply and fixing of a brass        6   Nos
        wall light with an opal globe,
        as required.
    """)
        == PARAGRAPH_ROWS
    )


def test_quantity_beside_the_middle_line():
    assert (
        read_rows("""
        Description                       Qty   Unit
        Supply and fixing of a 12W LED
        downlight with driver.             24   Nos
        Make: Lumsara
        Supply and fixing of a brass
        wall light with an opal globe,      6   Nos
        as required.
    """)
        == PARAGRAPH_ROWS
    )


def test_quantity_beside_the_last_line():
    assert (
        read_rows("""
        Description                       Qty   Unit
        Supply and fixing of a 12W LED
        downlight with driver.
        Make: Lumsara                      24   Nos
        Supply and fixing of a brass
        wall light with an opal globe,
        as required.                        6   Nos
    """)
        == PARAGRAPH_ROWS
    )


def test_quantity_on_a_line_of_its_own():
    assert (
        read_rows("""
        No.  Description                       Qty   Unit
        1    Supply and fixing of a 12W LED
             downlight with driver.
             Make: Lumsara
                                                24   Nos
        2    Supply and fixing of a brass
             wall light with an opal globe,
             as required.
                                                 6   Nos
    """)
        == PARAGRAPH_ROWS
    )


def test_row_can_run_over_a_page_break():
    first_page = """
        No.  Description                       Qty   Unit
        1    Supply and fixing of a 12W LED
             downlight with driver.
             Make: Lumsara                      24   Nos
        2    Supply and fixing of a brass
    """
    second_page = """
             wall light with an opal globe,
             as required.                        6   Nos
    """

    assert read_rows(first_page, second_page) == PARAGRAPH_ROWS


def test_ruled_cell_keeps_its_own_list_together():
    assert read_rows("""
        No.  Description                Unit   Qty
        ------------------------------------------
        1    LED downlight having:      Nos     24
             a) Wattage 12W

             b) CCT 3000K
        ------------------------------------------
        2    Wall light                 Nos      6
        ------------------------------------------
    """) == [("LED downlight having: a) Wattage 12W b) CCT 3000K", 24), ("Wall light", 6)]


def test_sub_items_get_their_parent_until_the_next_item():
    assert read_rows("""
        No.   Description                         Unit   Qty
        1     Supply of the following downlights
        a)    7W                                  Nos     36
        b)    12W                                 Nos     10
        2     Floor lamp                          Nos      1
    """) == [
        ("Supply of the following downlights > 7W", 36),
        ("Supply of the following downlights > 12W", 10),
        ("Floor lamp", 1),
    ]


def test_sub_items_can_share_a_ruled_cell_with_their_parent():
    assert read_rows("""
        No.   Description                         Unit   Qty
        ----------------------------------------------------
        1     Supply of the following downlights
              a) 7W                               Nos     36
              b) 12W                              Nos     10
        ----------------------------------------------------
        2     Floor lamp                          Nos      1
        ----------------------------------------------------
    """) == [
        ("Supply of the following downlights > 7W", 36),
        ("Supply of the following downlights > 12W", 10),
        ("Floor lamp", 1),
    ]


def test_sub_item_with_a_garbled_serial_keeps_its_parent():
    assert read_rows("""
        No.   Description                         Unit   Qty
        4     Supply of the following downlights
        4.1   7W                                  Nos     36
        42    12W                                 Nos     10
    """)[1] == ("Supply of the following downlights > 12W", 10)


def test_parent_can_print_the_unit_of_its_sub_items():
    assert read_rows("""
        No.   Description                         Unit   Qty
        1     Supply of the following downlights  Nos
        a)    7W                                          36
    """) == [("Supply of the following downlights > 7W", 36)]


def test_parent_is_found_without_serials_rules_or_spacing():
    assert read_rows("""
        Qty   Unit   Description
         23   Nos    Track light with a magnetic
                     base
                     Recessed downlights, round, of
                     the following ratings
         43   Nos    7W
    """) == [
        ("Track light with a magnetic base", 23),
        ("Recessed downlights, round, of the following ratings > 7W", 43),
    ]


def test_ditto_row_refers_to_the_row_above():
    assert read_rows("""
        No.   Description                Unit   Qty
        1     Track spotlight, black     Nos      8
        2     -do- but white             Nos      4
    """)[1] == ("Track spotlight, black > -do- but white", 4)


def test_rows_without_a_usable_quantity_are_kept_empty():
    rows = read_rows("""
        No.   Description                Unit      Qty
        1     Downlight 7W               Nos     24.00
        2     Downlight 12W              Nos        RO
        3     LED strip 10W              Mtr      9.50
        4     Spotlight 20W              Nos      0.00
        5     Bollard 10W                Nos
        6     Pendant 400 mm
        7     Cable 2.5 sq.mm            Mtr     12000
    """)

    assert [qty for _, qty in rows] == [24, None, None, None, None, None, None]


def test_row_with_a_blank_quantity_is_not_taken_for_a_header():
    assert read_rows("""
        Description       Unit   Qty
        Downlight         Nos     24
        Wall fitting      Nos
        Floor lamp        Nos      1
    """) == [("Downlight", 24), ("Wall fitting", None), ("Floor lamp", 1)]


def test_plain_list_without_columns():
    assert read_rows("""
        Lights for the site
        1. Downlight 12W - 24 Nos
        2. Track spotlight 20W, qty 8
        3. 2 nos floor lamp
    """) == [("Downlight 12W", 24), ("Track spotlight 20W", 8), ("floor lamp", 2)]


def test_letter_without_a_table_has_no_rows():
    assert (
        read_rows("""
        Dear Sir,
        Please find our schedule of quantities enclosed.
    """)
        == []
    )
