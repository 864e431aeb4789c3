{# `error` is the ApplicationError that refused the form, or none. #}

{% macro render_form_error(error) %}
  {% if error and not error.field_errors %}
  <p class="alert" role="alert">{{ error.message }}</p>
  {% endif %}
{% endmacro %}

{# Further keyword arguments become attributes of the input. #}
{% macro render_field(name, label, error, hint=none) %}
  {% set message = error.field_errors.get(name) if error and error.field_errors else none %}
  <div class="field">
    <label for="{{ name }}">{{ label }}</label>
    <div class="control">
      <input id="{{ name }}" name="{{ name }}" {{ kwargs | xmlattr }}
        required autocapitalize="none" autocorrect="off" spellcheck="false"
        {% if message or hint %} aria-describedby="{{ name }}-description" {% endif %}
        {% if message %} aria-invalid="true" autofocus {% endif %}>
      {% if kwargs.type == "password" %}
      <button type="button" aria-controls="{{ name }}" data-show="{{ _('Show') }}" data-hide="{{ _('Hide') }}" hidden>{{ _("Show") }}</button>
      {% endif %}
    </div>
    {% if message %}
    <p id="{{ name }}-description" class="field-error" role="alert">{{ message }}</p>
    {% elif hint %}
    <p id="{{ name }}-description" class="hint">{{ hint }}</p>
    {% endif %}
  </div>
{% endmacro %}

{% macro render_email_field(email, error) %}
  {{ render_field("email", _("Email"), error, type="email", value=email, autocomplete="username") }}
{% endmacro %}

{% macro render_current_password_field(error) %}
  {{ render_field("current_password", _("Current password"), error, type="password", autocomplete="current-password") }}
{% endmacro %}

{% macro render_new_password_field(min_length, error) %}
  {{ render_field("password", _("New password"), error, hint=_("Use at least {limit} characters.", limit=min_length), type="password", autocomplete="new-password", minlength=min_length) }}
{% endmacro %}

{# The reset pages carry the authorization request in `query`, so that sign-in can resume. #}
{% macro render_sign_in_link(query, class) %}
  {% if query %}
  <a class="{{ class }}" href="/auth/authorize?{{ query }}">{{ _("Back to sign in") }}</a>
  {% endif %}
{% endmacro %}
