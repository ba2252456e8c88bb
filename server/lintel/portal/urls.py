from django.urls import include, path
from django.views.i18n import set_language

from lintel.portal.views.invitations import CancelInvitationView, InvitationView, NewInvitationView
from lintel.portal.views.public import PassView, UnsubscribeView
from lintel.portal.views.sessions import ConfirmSignInView, HomeView, SignInView, SignOutView
from lintel.portal.views.units import MailSubscriptionView, UnitHomeView

unit_patterns = [
    path("", UnitHomeView.as_view(), name="portal-unit"),
    path("mail/", MailSubscriptionView.as_view(), name="portal-mail-subscription"),
    path("invitations/new/", NewInvitationView.as_view(), name="portal-new-invitation"),
    path("invitations/<uuid:visit_id>/", InvitationView.as_view(), name="portal-invitation"),
    path(
        "invitations/<uuid:visit_id>/cancel/",
        CancelInvitationView.as_view(),
        name="portal-cancel-invitation",
    ),
]

portal_patterns = [
    path("", HomeView.as_view(), name="portal-home"),
    path("sign-in/", SignInView.as_view(), name="portal-sign-in"),
    path("sign-in/<token>/", ConfirmSignInView.as_view(), name="portal-confirm-sign-in"),
    path("sign-out/", SignOutView.as_view(), name="portal-sign-out"),
    path("language/", set_language, name="portal-language"),
    path("pass/<token>/", PassView.as_view(), name="portal-pass"),
    path("unsubscribe/<token>/", UnsubscribeView.as_view(), name="portal-unsubscribe"),
]

urlpatterns = [
    path("residents/", include(portal_patterns)),
    path("residents/units/<uuid:unit_id>/", include(unit_patterns)),
]
