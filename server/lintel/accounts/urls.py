from django.urls import path

from lintel.accounts import views
from lintel.accounts.password_views import PasswordResetPageView, SetPasswordView

urlpatterns = [
    path("auth/login", views.LoginView.as_view(), name="auth-login"),
    path("auth/refresh", views.RefreshView.as_view(), name="auth-refresh"),
    path("auth/logout", views.LogoutView.as_view(), name="auth-logout"),
    path("auth/profile", views.ProfileView.as_view(), name="auth-profile"),
    path("auth/password-reset", views.PasswordResetView.as_view(), name="auth-password-reset"),
    path("account/password-reset", PasswordResetPageView.as_view(), name="password-reset"),
    path("account/password/<uidb64>/<token>", SetPasswordView.as_view(), name="set-password"),
]
