package app.quadtime.widget;

import android.Manifest;
import android.content.Intent;
import android.content.pm.PackageManager;
import android.content.pm.ResolveInfo;
import android.net.Uri;
import android.os.ParcelFileDescriptor;
import com.reactnativeandroidwidget.RNWidgetImageProvider;
import java.io.FileNotFoundException;

/** Serves the widgets' rendered images only to system widget hosts and the default launcher. */
public class LauncherImageProvider extends RNWidgetImageProvider {
  @Override
  public ParcelFileDescriptor openFile(Uri uri, String mode) throws FileNotFoundException {
    if (!isCallerSystemWidgetHost() && !isCallerDefaultLauncher()) {
      throw new FileNotFoundException("The calling package is not a widget host");
    }
    return super.openFile(uri, mode);
  }

  private boolean isCallerSystemWidgetHost() {
    return getContext().checkCallingPermission(Manifest.permission.BIND_APPWIDGET)
        == PackageManager.PERMISSION_GRANTED;
  }

  private boolean isCallerDefaultLauncher() {
    Intent homeIntent = new Intent(Intent.ACTION_MAIN).addCategory(Intent.CATEGORY_HOME);
    PackageManager packageManager = getContext().getPackageManager();
    ResolveInfo home = packageManager.resolveActivity(homeIntent, PackageManager.MATCH_DEFAULT_ONLY);
    return home != null && home.activityInfo.packageName.equals(getCallingPackage());
  }
}
