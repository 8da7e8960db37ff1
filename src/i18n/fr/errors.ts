import type { errors as english } from "../en/errors";

export const errors: typeof english = {
	unreachable: "Crewmark est injoignable. Vérifiez votre connexion.",

	// Any route
	validation_failed: "Certaines informations sont à corriger.",
	unauthenticated: "Votre session a pris fin. Reconnectez-vous.",
	forbidden: "Vous n’avez pas accès à cet élément.",
	membership_not_approved: "Vous n’avez plus accès à cette organisation.",
	not_found: "Cet élément n’existe plus.",
	payload_too_large: "Ce fichier est trop volumineux.",
	unsupported_media_type: "Ce type de fichier n’est pas pris en charge.",
	rate_limited: "Trop de tentatives. Patientez, puis réessayez.",
	internal_error: "Une erreur est survenue. Réessayez.",
	service_unavailable: "Crewmark est indisponible pour le moment. Réessayez bientôt.",

	// Sign-in and memberships
	invalid_credentials: "L’e-mail et le mot de passe ou le code ne correspondent pas.",
	invite_code_invalid:
		"Aucune organisation n’utilise ce code. Vérifiez-le auprès de votre administrateur.",
	membership_not_pending: "Cette demande a déjà été traitée.",
	confirmation_failed: "Ce mot de passe ou ce code est incorrect.",
	sign_in_locked: "Trop de tentatives. La connexion est bloquée pour le moment.",
	mail_unavailable:
		"L’e-mail n’a pas pu être envoyé. Vérifiez l’adresse ou réessayez dans un instant.",

	// Cards and verification
	card_not_active: "Cette carte n’est pas active.",
	scan_already_recorded: "Ce scan figure déjà dans le journal.",
	scan_site_unknown: "Ce site n’existe plus. Choisissez-en un autre.",

	// Photos
	photo_invalid: "Cette photo est inutilisable. Choisissez-en une autre.",

	// People
	request_already_decided: "Un autre administrateur a déjà traité cette demande.",
	person_changed: "Quelqu’un a modifié cette personne pendant votre saisie.",
	person_not_approved: "Cette personne n’est plus membre.",
	last_admin: "Nommez d’abord un autre administrateur.",
	card_not_issued: "Cette personne n’a pas encore de carte.",
	card_already_issued: "Cette personne a déjà une carte.",
	card_revoked: "Cette carte est révoquée et ne peut plus être modifiée.",
	card_status_unchanged: "Cette carte a déjà ce statut.",

	// Organisation, sites and roles
	name_taken: "Ce nom est déjà utilisé.",

	// Invitations and imports
	invitation_unavailable: "Cette invitation a expiré ou a été retirée.",
	import_changed: "Vos effectifs ont changé depuis cet aperçu. Vérifiez-le à nouveau.",
	import_too_many_rows: "Ce fichier dépasse 20 000 lignes. Divisez-le en plusieurs fichiers.",
	import_workbook_too_large:
		"Ce classeur est trop volumineux. Enregistrez la feuille du personnel en « CSV UTF-8 », puis choisissez ce fichier.",
	import_not_utf8:
		"Ce fichier n’est pas en UTF-8 : les accents seraient illisibles. Enregistrez-le en « CSV UTF-8 » ou en classeur Excel (.xlsx).",
	import_unreadable:
		"Ce classeur est endommagé ou dans un autre format. Enregistrez-le en classeur Excel (.xlsx) ou en « CSV UTF-8 ».",
	import_unclosed_quote:
		"Un guillemet n’est jamais refermé. Supprimez-le ou ajoutez le guillemet fermant.",
	import_no_rows:
		"Ce fichier ne contient personne. Ajoutez une ligne par personne sous les en-têtes.",
	import_missing_columns: "Il manque des colonnes. Ajoutez-les ou partez du modèle.",
	import_duplicate_column: "Une colonne figure deux fois. Supprimez ou renommez l’une des deux.",
	import_date_order_required: "Indiquez si le jour ou le mois vient en premier.",
	import_has_errors: "Certaines lignes sont à corriger.",

	fields: {
		already_member: "Cette personne est déjà membre.",
		already_applied: "Cette personne a déjà une demande en attente.",
		already_invited: "Cette personne est déjà invitée. Renvoyez l’invitation depuis Invitations.",
		expiry_in_past: "Choisissez aujourd’hui ou une date ultérieure.",
		expiry_too_far: "Choisissez une date dans les 10 ans.",
		choice_unavailable: "Ce choix est archivé. Faites-en un autre.",
		photo_unavailable: "Cette photo n’est plus disponible. Ajoutez-la à nouveau.",
		name_taken: "Ce nom est déjà utilisé. Vérifiez aussi les archives.",
		too_many_requirements: "Ce site ne peut pas avoir plus d’exigences. Retirez-en une.",
		time_zone_unknown: "Choisissez un fuseau horaire dans la liste.",
		too_small: "C’est trop court.",
		too_big: "C’est trop long.",
	},
};
