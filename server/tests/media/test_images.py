import io
import struct
import zlib

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageCms

from candela.errors import ApiError
from candela.media.images import MAX_IMAGE_BYTES, decode_image
from candela.media.service import get_variant_url
from tests.builders import create_image_bytes

FORMATS = ["JPEG", "PNG", "WEBP", "HEIF"]


def encode_image(image, format, **options):
    buffer = io.BytesIO()
    image.save(buffer, format, **options)
    return buffer.getvalue()


def build_exif(**tags):
    exif = Image.Exif()
    for name, value in tags.items():
        exif[ExifTags.Base[name]] = value
    return exif.tobytes()


def build_png_claiming_size(width, height):
    data = create_image_bytes((1, 1), format="PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + data[24:29]
    return data[:12] + header + struct.pack(">I", zlib.crc32(header)) + data[33:]


@pytest.fixture
def upload(admin_client):
    def post_file(data):
        return admin_client.post("/media", data={"file": (io.BytesIO(data), "photo.jpg")})

    return post_file


@pytest.fixture
def round_trip(upload, client):
    def upload_and_download(data, variant="large"):
        url = get_variant_url(upload(data).json["url"], variant)
        return Image.open(io.BytesIO(client.get(url).data))

    return upload_and_download


@pytest.mark.parametrize("format", FORMATS)
def test_any_format_named_jpg_is_converted(round_trip, format):
    image = round_trip(create_image_bytes(format=format))

    assert (image.format, image.size) == ("JPEG", (400, 300))


@pytest.mark.parametrize("format", FORMATS)
def test_exif_orientation_is_applied(round_trip, format):
    sideways = Image.new("RGB", (400, 300), "white")
    sideways.paste("black", (0, 0, 200, 300))

    image = round_trip(encode_image(sideways, format, exif=build_exif(Orientation=6)))

    assert image.size == (300, 400)
    assert image.getpixel((150, 50))[0] < 10 < 245 < image.getpixel((150, 350))[0]


def test_large_rotated_photo_is_upright(round_trip):
    data = create_image_bytes((4032, 3024), exif=build_exif(Orientation=6))

    assert round_trip(data).size == (1200, 1600)


@pytest.mark.parametrize(("variant", "size"), [("medium", (800, 400)), ("thumbnail", (400, 200))])
def test_variants_keep_the_aspect_ratio(round_trip, variant, size):
    assert round_trip(create_image_bytes((2000, 1000)), variant).size == size


def test_metadata_is_removed(upload, client):
    data = create_image_bytes(exif=build_exif(Artist="SECRET"), comment="SECRET", xmp=b"SECRET")

    assert b"SECRET" not in client.get(upload(data).json["url"]).data


@pytest.mark.parametrize("mode", ["RGBA", "LA", "P"])
def test_transparency_becomes_white(mode):
    options = {"transparency": 0} if mode == "P" else {}
    data = encode_image(Image.new(mode, (20, 20)), "PNG", **options)

    assert decode_image(data, 10).getpixel((5, 5)) == (255, 255, 255)


def test_sixteen_bit_grey_keeps_its_tone():
    data = encode_image(Image.new("I;16", (20, 20), 0x8080), "PNG")

    assert decode_image(data, 10).getpixel((5, 5)) == (128, 128, 128)


def test_cmyk_is_converted():
    data = encode_image(Image.new("CMYK", (20, 20), (0, 255, 255, 0)), "JPEG")

    assert decode_image(data, 10).getpixel((5, 5)) == (255, 0, 0)


def test_colour_profile_is_applied():
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    swapped = profile.replace(b"rXYZ", b"----").replace(b"bXYZ", b"rXYZ").replace(b"----", b"bXYZ")
    data = create_image_bytes(color="red", format="PNG", icc_profile=swapped)

    assert decode_image(data, 10).getpixel((5, 5)) == pytest.approx((0, 0, 255), abs=3)


def test_damaged_colour_profile_is_ignored():
    data = create_image_bytes(color="red", format="PNG", icc_profile=b"damaged")

    assert decode_image(data, 10).getpixel((5, 5)) == (255, 0, 0)


def test_very_narrow_image_keeps_one_pixel():
    assert decode_image(create_image_bytes((8000, 1), format="PNG"), 400).size == (400, 1)


@pytest.mark.parametrize("format", FORMATS)
def test_truncated_file_is_refused(upload, format):
    data = encode_image(Image.effect_noise((200, 200), 60).convert("RGB"), format)

    response = upload(data[: len(data) // 2])

    assert (response.status_code, response.json["code"]) == (422, "invalid_image")


@pytest.mark.parametrize(
    "data", [b"", b"<svg onload='alert(1)'/>", create_image_bytes((1, 1), format="GIF")]
)
def test_other_content_is_refused(upload, data):
    assert upload(data).json["code"] == "invalid_image"


@pytest.mark.parametrize("size", [(10_000, 6001), (100_000, 100_000)])
def test_too_many_pixels_are_refused_from_the_header(upload, size):
    response = upload(build_png_claiming_size(*size))

    assert response.status_code == 413
    assert "60 megapixel" in response.json["message"]


@pytest.mark.parametrize("excess_bytes", [1, 1_000_000])
def test_too_many_bytes_are_refused(upload, excess_bytes):
    response = upload(bytes(MAX_IMAGE_BYTES + excess_bytes))

    assert response.status_code == 413
    assert "25 MB" in response.json["message"]


@pytest.mark.parametrize("form", [{}, {"file": "text"}])
def test_missing_file_is_a_field_error(admin_client, form):
    assert list(admin_client.post("/media", data=form).json["details"]) == ["file"]


SAMPLES = [
    create_image_bytes((32, 24), format=format, exif=build_exif(Orientation=6, Artist="Sample"))
    for format in FORMATS
]


@pytest.mark.filterwarnings("ignore::UserWarning")
@given(
    st.sampled_from(SAMPLES),
    st.lists(st.tuples(st.integers(0, 2000), st.integers(0, 255)), min_size=1, max_size=4),
)
@settings(max_examples=300, derandomize=True, deadline=None, database=None)
def test_corrupted_file_is_decoded_or_refused(sample, replacements):
    data = bytearray(sample)
    for index, value in replacements:
        data[index % len(data)] = value

    try:
        outcome = decode_image(bytes(data), 16).mode
    except ApiError as error:
        outcome = error.code

    assert outcome in {"RGB", "invalid_image", "too_large"}
