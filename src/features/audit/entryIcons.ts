import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Award from "lucide-react-native/icons/award";
import Ban from "lucide-react-native/icons/ban";
import Briefcase from "lucide-react-native/icons/briefcase";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Camera from "lucide-react-native/icons/camera";
import Check from "lucide-react-native/icons/check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Eraser from "lucide-react-native/icons/eraser";
import FileUp from "lucide-react-native/icons/file-up";
import Flag from "lucide-react-native/icons/flag";
import IdCard from "lucide-react-native/icons/id-card";
import KeyRound from "lucide-react-native/icons/key-round";
import LogOut from "lucide-react-native/icons/log-out";
import Mail from "lucide-react-native/icons/mail";
import MailX from "lucide-react-native/icons/mail-x";
import MapPin from "lucide-react-native/icons/map-pin";
import Pause from "lucide-react-native/icons/pause";
import Pencil from "lucide-react-native/icons/pencil";
import Play from "lucide-react-native/icons/play";
import QrCode from "lucide-react-native/icons/qr-code";
import Settings from "lucide-react-native/icons/settings";
import Share from "lucide-react-native/icons/share";
import Shield from "lucide-react-native/icons/shield";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import UserCheck from "lucide-react-native/icons/user-check";
import UserMinus from "lucide-react-native/icons/user-minus";
import UserPlus from "lucide-react-native/icons/user-plus";
import UserX from "lucide-react-native/icons/user-x";
import X from "lucide-react-native/icons/x";
import type { AuditAction, AuditEntry } from "@/api/generated";
import type { IconComponent } from "@/components/ui";
import type { Tone } from "@/theme";
import { getScanOutcome } from "./entryText";

type EntryIcon = { icon: IconComponent; tone?: Tone };

export const ICON_BY_ACTION: Record<AuditAction, EntryIcon> = {
	"verify.scan": { icon: Check, tone: "success" },
	"verify.scan_offline": { icon: CloudOff, tone: "success" },
	"card.issue": { icon: IdCard, tone: "primary" },
	"card.update": { icon: Pencil },
	"card.renew": { icon: CalendarCheck },
	"card.suspend": { icon: Pause, tone: "warning" },
	"card.reinstate": { icon: Play, tone: "success" },
	"card.revoke": { icon: Ban, tone: "danger" },
	"card.view_qr": { icon: QrCode },
	"photo.upload": { icon: Camera },
	"accreditation.add": { icon: Award },
	"accreditation.update": { icon: Award },
	"accreditation.remove": { icon: Award },
	"membership.request": { icon: UserPlus },
	"membership.approve": { icon: UserCheck },
	"membership.reject": { icon: UserX },
	"membership.change_app_role": { icon: Shield },
	"membership.sign_out": { icon: LogOut },
	"membership.remove": { icon: UserMinus, tone: "danger" },
	"invitation.create": { icon: Mail },
	"invitation.update": { icon: Mail },
	"invitation.resend": { icon: Mail },
	"invitation.cancel": { icon: MailX },
	"deletion.request": { icon: Eraser, tone: "warning" },
	"deletion.complete": { icon: Eraser, tone: "danger" },
	"organisation.create": { icon: Settings },
	"organisation.update": { icon: Settings },
	"organisation.rotate_invite_code": { icon: KeyRound },
	"site.create": { icon: MapPin },
	"site.update": { icon: MapPin },
	"site.archive": { icon: Archive },
	"site.restore": { icon: ArchiveRestore },
	"site.add_requirement": { icon: MapPin },
	"site.remove_requirement": { icon: MapPin },
	"role.create": { icon: Briefcase },
	"role.update": { icon: Briefcase },
	"role.archive": { icon: Archive },
	"role.restore": { icon: ArchiveRestore },
	"import.apply": { icon: FileUp },
	"export.people": { icon: Share },
	"export.audit": { icon: Share },
};

export function getEntryIcon(entry: AuditEntry): EntryIcon {
	const outcome = getScanOutcome(entry);
	if (entry.isFlagged) return { icon: Flag, tone: "warning" };
	if (outcome === "invalid") return { icon: X, tone: "danger" };
	if (outcome === "notCleared") return { icon: TriangleAlert, tone: "warning" };
	return ICON_BY_ACTION[entry.action];
}
