from datetime import timedelta
from io import BytesIO
from typing import NamedTuple

from django.utils import timezone
from PIL import Image, ImageDraw

from lintel.accounts.models import StaffUser
from lintel.packages.models import Package
from lintel.packages.photo_storage import store_package_photo
from lintel.packages.services import HandOver, hand_over_package, receive_package
from lintel.units.models import Unit


class DemoPackage(NamedTuple):
    unit_label: str
    carrier: str
    description: str
    storage_location: str
    age_minutes: int
    tracking_number: str = ""
    has_photo: bool = False
    is_delivered: bool = False


DEMO_PACKAGES = [
    DemoPackage("702", "Amazon", "Books", "Shelf A2", 8_700, is_delivered=True),
    DemoPackage("1502", "Amazon", "Padded bag", "Shelf C4", 5_900, "TBA305519274810"),
    DemoPackage("305", "Chilexpress", "Documents", "Drawer", 2_950, is_delivered=True),
    DemoPackage("1204", "DHL", "Shoe box", "Shelf A1", 1_700, has_photo=True, is_delivered=True),
    DemoPackage("408", "FedEx", "Large box, fragile", "Floor", 1_400, has_photo=True),
    DemoPackage("1204", "UPS", "Two envelopes", "Shelf A1", 190, "1Z84A7E20391746258"),
    DemoPackage("1204", "Amazon", "Medium box", "Shelf A1", 75, has_photo=True),
    DemoPackage("607", "", "", "", 40),
    DemoPackage("803", "DHL", "Small box", "Shelf B2", 6, has_photo=True),
]


def seed_packages(staff_user: StaffUser) -> None:
    for demo_package in DEMO_PACKAGES:
        package = receive_package(build_package(demo_package, staff_user))
        if demo_package.has_photo:
            store_package_photo(package, draw_package_photo(package))
        if demo_package.is_delivered:
            hand_over = HandOver(
                received_by=package.unit.contact_name,
                delivered_at=package.received_at + timedelta(hours=5),
                recorded_by=staff_user,
                sent_by=staff_user,
            )
            hand_over_package(package, hand_over)


def build_package(demo_package: DemoPackage, staff_user: StaffUser) -> Package:
    site = staff_user.get_site()
    return Package(
        site=site,
        unit=Unit.objects.get(site=site, label=demo_package.unit_label),
        carrier=demo_package.carrier,
        description=demo_package.description,
        storage_location=demo_package.storage_location,
        tracking_number=demo_package.tracking_number,
        received_at=timezone.now() - timedelta(minutes=demo_package.age_minutes),
        handled_by=staff_user,
        sent_by=staff_user,
    )


def draw_package_photo(package: Package) -> bytes:
    """Return a PNG drawing of a taped, labelled cardboard box on a counter."""
    image = Image.new("RGB", (1200, 900), "#e7e5e4")
    draw = ImageDraw.Draw(image)
    draw.rectangle((0, 600, 1200, 900), fill="#a8a29e")
    draw.rectangle((260, 320, 820, 760), fill="#c99a62")
    draw.polygon([(260, 320), (400, 190), (960, 190), (820, 320)], fill="#ddb582")
    draw.polygon([(820, 320), (960, 190), (960, 630), (820, 760)], fill="#a87c48")
    draw.polygon([(500, 320), (640, 190), (720, 190), (580, 320)], fill="#efd9b4")
    draw.rectangle((500, 320, 580, 420), fill="#e2c596")
    draw.rounded_rectangle((310, 510, 620, 710), radius=10, fill="white")
    draw.text((335, 530), package.carrier, fill="#4b5563", font_size=44)
    draw.text((335, 590), package.unit.label, fill="#111827", font_size=92)
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()
